import {useTranslation} from '../hooks/useTranslation';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

export const ConfirmSheet = ({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}) => {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="muted">{body}</AppText>
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};
