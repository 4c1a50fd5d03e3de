import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Board } from '@/api/records';
import { runEdit } from '@/components/status/runEdit';
import { NameForm } from '@/components/ui/NameForm';
import { Row } from '@/components/ui/Row';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { boardNameSchema, MAX_BOARD_NAME_LENGTH } from '@/library/inputRules';
import { useIsTabletDevice } from '@/navigation/useWindowLayout';
import { useOpenLibrary } from '@/stores/sessionStore';

import { BOARD_ICONS } from './boardIcons';

export type BoardChoice = Pick<Board, 'id' | 'name'>;

interface NewBoardFormProps {
  initialName?: string;
  onCreated: (board: BoardChoice) => void;
}

export function NewBoardForm({ initialName, onCreated }: NewBoardFormProps): ReactElement {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const canEditCanvas = useIsTabletDevice();
  const [selectedType, setSelectedType] = useState<Board['type']>('grid');

  async function createBoard(name: string): Promise<void> {
    const result = await runEdit(commands.createBoard(name, selectedType));
    if (result) onCreated({ id: result.id, name });
  }

  return (
    <NameForm
      label={t('boards.name')}
      placeholder={t('boards.namePlaceholder')}
      initialName={initialName}
      schema={boardNameSchema}
      maxLength={MAX_BOARD_NAME_LENGTH}
      submitLabel={t('boards.create')}
      onSubmit={createBoard}
    >
      {canEditCanvas && (
        <View role="radiogroup">
          {(['grid', 'canvas'] as const).map((type) => (
            <Row
              key={type}
              variant="plain"
              role="radio"
              aria-checked={type === selectedType}
              isSelected={type === selectedType}
              icon={BOARD_ICONS[type]}
              label={t(`boards.types.${type}`)}
              description={t(`boards.typeDescriptions.${type}`)}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </View>
      )}
    </NameForm>
  );
}

export function NewBoardSheet({
  onCreated,
  ...control
}: SheetControl & NewBoardFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('boards.new')} {...control}>
      <NewBoardForm
        onCreated={(board) => {
          control.onClose();
          onCreated(board);
        }}
      />
    </Sheet>
  );
}
