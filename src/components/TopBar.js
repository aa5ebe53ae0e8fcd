import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {useTranslation} from '../hooks/useTranslation';
import {IconButton} from './IconButton';

/** The back button, with `children` at the right. */
export const TopBar = ({children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.rest}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  rest: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
