import { playHaptic } from '@/components/ui/haptics';
import { useServices } from '@/stores/ServicesContext';
import { showToast } from '@/stores/toastStore';

/** Returns a function that copies `text`, then confirms with `message`. */
export function useCopyText(): (text: string, message: string) => Promise<void> {
  const { clipboard } = useServices();
  return async (text, message) => {
    await clipboard.writeText(text);
    playHaptic('confirmation');
    showToast({ message });
  };
}
