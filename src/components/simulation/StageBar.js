import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eye from 'lucide-react-native/icons/eye';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {hasKeyboard} from '../../services/keyboard';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {SegmentedControl} from '../SegmentedControl';
import {Tappable} from '../Tappable';
import {Shortcuts} from './Shortcuts';

const VIEWS = ['arena', 'closeUp'];

/** Back, the choice of view (or the title, where both are shown) and the end it is seen from. */
export const StageBar = memo(
  ({title, view, onView, seenFrom, onTurn, upright}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
      <View style={[styles.bar, upright ? styles.upright : styles.across]}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {view && (
          <SegmentedControl
            hideLabel
            label={t('simulation.view')}
            options={VIEWS.map(value => ({
              value,
              label: t(`simulation.${value}`),
            }))}
            value={view}
            onChange={onView}
            style={styles.views}
          />
        )}
        {!view && !upright && (
          <>
            <AppText
              variant="heading"
              role="heading"
              aria-level={1}
              numberOfLines={1}
              style={styles.title}>
              {title}
            </AppText>
            {hasKeyboard() && <Shortcuts />}
          </>
        )}
        <Tappable
          label={t(
            seenFrom === 'A' ? 'simulation.seeFromC' : 'simulation.seeFromA',
          )}
          onPress={onTurn}
          style={[styles.turn, !upright && styles.turnAcross]}>
          <Eye size={16} color={stageColours.ink} aria-hidden />
          <AppText variant="control">{seenFrom}</AppText>
        </Tappable>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  bar: {alignItems: 'center', justifyContent: 'space-between', gap: space.sm},
  across: {
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  upright: {paddingLeft: space.sm, paddingVertical: space.md},
  views: {flexShrink: 1},
  title: {flex: 1, marginLeft: space.xs},
  turn: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: stageColours.control,
  },
  turnAcross: {flexDirection: 'row', gap: space.xs, width: 56},
});
