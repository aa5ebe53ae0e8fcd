import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {space, stageColours} from '../../constants/theme';
import {demonstrate} from '../../core/guide';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {PairStage} from './PairStage';

const HEADING_PX = 24;

const horse = (demonstration, label, Icon, color) => ({
  demonstration,
  label,
  heading: (
    <View aria-hidden style={styles.heading}>
      <Icon size={16} strokeWidth={3} color={color} />
      <AppText variant="control" style={[styles.name, {color}]}>
        {label}
      </AppText>
    </View>
  ),
});

/** The movement ridden well, beside the same stride with a `fault`. */
export const FaultsStage = ({demonstration, fault, phase, size}) => {
  const {t} = useTranslation();
  const {key, side, gait} = demonstration;
  return (
    <PairStage
      phase={phase}
      size={{...size, heightPx: size.heightPx - HEADING_PX}}
      horses={[
        horse(demonstration, t('guide.correct'), Check, stageColours.ink),
        horse(
          demonstrate({key, side, gait, fault}),
          t(`guide.faultNames.${fault}`),
          X,
          stageColours.danger,
        ),
      ]}
    />
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  name: {flexShrink: 1},
});
