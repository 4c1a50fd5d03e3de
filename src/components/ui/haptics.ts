import * as Haptics from 'expo-haptics';

const hapticsByKind = {
  selection: () => Haptics.selectionAsync(),
  confirmation: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof hapticsByKind): void {
  void hapticsByKind[kind]();
}
