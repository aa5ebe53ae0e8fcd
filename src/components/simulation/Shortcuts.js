import Keyboard from 'lucide-react-native/icons/keyboard';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, stageColours} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Sheet} from '../Sheet';

export const Shortcuts = () => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const rows = [
    ['keys.play', [t('simulation.spaceKey'), 'K']],
    ['keys.movement', ['←', '→']],
    ['keys.footfall', [',', '.']],
    ['keys.speed', ['1', '2', '3']],
    ['loop', ['L']],
    ['rehearse', ['R']],
    ['keys.turn', ['T']],
    ['keys.view', ['V']],
    ['keys.restart', ['0']],
  ];
  return (
    <>
      <IconButton
        icon={Keyboard}
        label={t('simulation.shortcuts')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('simulation.shortcuts')}
          onClose={() => setIsOpen(false)}>
          {rows.map(([action, keys]) => (
            <View key={action} style={styles.row}>
              <AppText style={styles.action}>
                {t(`simulation.${action}`)}
              </AppText>
              {keys.map(key => (
                <AppText key={key} variant="control" style={styles.key}>
                  {key}
                </AppText>
              ))}
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  action: {flex: 1},
  key: {
    minWidth: 30,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    textAlign: 'center',
    backgroundColor: stageColours.control,
  },
});
