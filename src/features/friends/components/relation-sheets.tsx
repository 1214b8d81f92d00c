import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';

import { Avatar, ConfirmSheet, Row, RowGroup, Sheet } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { Relation } from '../friend-lists';

const ACTION_ICONS = { remove: UserMinus, block: Ban };

type DestructiveAction = keyof typeof ACTION_ICONS;

interface RelationSheetsProps {
  relation: Relation;
  onConfirm(action: DestructiveAction): void;
  /** Called once both sheets are gone. */
  onClosed(): void;
}

/** Opens on mount with the options for `relation`, then asks to confirm the chosen one. */
export function RelationSheets({
  relation: { user, listName },
  onConfirm,
  onClosed,
}: RelationSheetsProps): ReactElement {
  const { t } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'options' | 'confirmation' | null>('options');
  const [chosenAction, setChosenAction] = useState<DestructiveAction | null>(null);
  const actions: DestructiveAction[] = listName === 'friends' ? ['remove', 'block'] : ['block'];

  return (
    <>
      <Sheet
        isOpen={openSheet === 'options'}
        title={user.displayName}
        onClose={() => setOpenSheet(null)}
        onClosed={chosenAction ? () => setOpenSheet('confirmation') : onClosed}
      >
        <RowGroup>
          <Row title={`@${user.username}`} leading={<Avatar user={user} size={36} />} />
          {actions.map((action) => (
            <Row
              key={action}
              title={t(`friends.${action}`)}
              icon={ACTION_ICONS[action]}
              isDestructive
              onPress={() => {
                setChosenAction(action);
                setOpenSheet(null);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
      {chosenAction && (
        <ConfirmSheet
          isOpen={openSheet === 'confirmation'}
          title={t(`friends.${chosenAction}Title`, { name: user.displayName })}
          message={t(`friends.${chosenAction}Message`)}
          confirmLabel={t(`friends.${chosenAction}`)}
          icon={ACTION_ICONS[chosenAction]}
          onConfirm={() => {
            onConfirm(chosenAction);
            setOpenSheet(null);
          }}
          onCancel={() => setOpenSheet(null)}
          onClosed={onClosed}
        />
      )}
    </>
  );
}
