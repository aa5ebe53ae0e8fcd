import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {useBackToClose} from '../../../hooks/useBackToClose';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {IconButton} from '../../IconButton';

/** A heavy title over a grey line, and at the right `children` or a close button. */
export const PanelHeader = ({title, facts, onClose, children}) => {
  const {t} = useTranslation();
  useBackToClose(onClose);
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {facts}
        </AppText>
      </View>
      {children ?? (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.xl,
    paddingRight: space.lg,
  },
  words: {flex: 1},
});
