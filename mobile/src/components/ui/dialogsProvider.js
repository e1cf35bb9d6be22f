import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogsContext } from '../../context/dialogs.js';
import { Button } from './button.js';
import { ListRow } from './listRow.js';
import { Sheet } from './sheet.js';
import { Text } from './text.js';

/** Shows what `useDialogs` asks for, one dialog at a time. */
export function DialogsProvider({ children }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);

  const dialogs = useMemo(() => {
    const opener = (kind) => (options) =>
      new Promise((resolve) => setDialog({ ...options, kind, resolve }));
    return { confirm: opener('confirm'), inform: opener('inform'), menu: opener('menu') };
  }, []);

  function close(answer) {
    setDialog(null);
    dialog.resolve(answer);
  }

  function choose(action) {
    close(true);
    action.onPress();
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog && (
        <Sheet title={dialog.title} onClose={() => close(false)}>
          {Boolean(dialog.message) && <Text tone="muted">{dialog.message}</Text>}
          {dialog.actions?.filter(Boolean).map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              destructive={action.destructive}
              trailing={null}
              onPress={() => choose(action)}
            />
          ))}
          {dialog.kind === 'confirm' && (
            <Button
              label={dialog.confirmLabel ?? t('ok')}
              variant={dialog.destructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
          )}
          <Button
            label={dialog.cancelLabel ?? t(dialog.kind === 'inform' ? 'ok' : 'cancel')}
            variant="soft"
            onPress={() => close(false)}
          />
        </Sheet>
      )}
    </DialogsContext>
  );
}
