import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../../constants/limits';
import {colours, radius, space} from '../../../constants/theme';
import {removeEntry} from '../../../core/lists';
import {formatClock} from '../../../core/typedValues';
import {usePatchRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {IconButton} from '../../IconButton';
import {TextField} from '../../TextField';
import {TimeField} from '../../TimeField';

export const MusicSectionFields = memo(({section, index}) => {
  const {t} = useTranslation();
  const patch = usePatchRoutine();
  const {id, name, startSec, endSec} = section;
  const numbered = t('freestyle.sectionNumber', {number: index + 1});
  const change = (fields, options) =>
    patch(
      ({musicSections}) => ({
        musicSections: musicSections.map(each =>
          each.id === id ? {...each, ...fields} : each,
        ),
      }),
      options,
    );
  const remove = () =>
    patch(({musicSections}) => ({
      musicSections: removeEntry(musicSections, id),
    }));

  return (
    <View role="group" aria-label={numbered} style={styles.card}>
      <View style={[styles.row, styles.top]}>
        <TextField
          label={t('routine.name')}
          placeholder={numbered}
          maxLength={LIMITS.titleChars}
          value={name}
          onChangeText={text => change({name: text}, {mergeKey: `name ${id}`})}
          style={styles.field}
        />
        <IconButton
          icon={Trash}
          variant="danger"
          label={t('freestyle.deleteSection')}
          onPress={remove}
          style={styles.remove}
        />
      </View>
      <View style={styles.row}>
        <TimeField
          label={t('freestyle.start')}
          value={startSec}
          check={value =>
            value >= endSec
              ? t('freestyle.startsAfterEnd', {time: formatClock(endSec)})
              : undefined
          }
          onChange={value => change({startSec: value})}
          style={styles.field}
        />
        <TimeField
          label={t('freestyle.end')}
          value={endSec}
          check={value =>
            value <= startSec
              ? t('freestyle.endsBeforeStart', {time: formatClock(startSec)})
              : undefined
          }
          onChange={value => change({endSec: value})}
          style={styles.field}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.ground,
  },
  row: {flexDirection: 'row', gap: space.sm},
  top: {alignItems: 'flex-end'},
  field: {flex: 1},
  remove: {marginBottom: 3},
});
