import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {colours, radius, space} from '../../constants/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Tappable} from '../Tappable';
import {describeRow} from './describeRow';
import {KIND_ICONS} from './kindIcons';

export const LibraryRow = memo(({row, heightPx, actions}) => {
  const {t} = useTranslation();
  const {title, goal, kind, facts} = describeRow(row, t);
  const Icon = KIND_ICONS[row.kind] ?? TriangleAlert;
  const colour = colours.kind[row.kind] ?? colours.danger;

  const renderActions = (progress, translation, {close}) => (
    <View style={styles.actions}>
      {!row.damaged && (
        <IconButton
          icon={Copy}
          sizePx={52}
          label={t('common.duplicate')}
          onPress={() => {
            close();
            actions.duplicate(row);
          }}
        />
      )}
      <IconButton
        icon={Trash2}
        sizePx={52}
        variant="danger"
        label={t('common.delete')}
        onPress={() => {
          close();
          actions.askToDelete(row);
        }}
      />
    </View>
  );

  return (
    <View style={[styles.slot, {height: heightPx}]} testID="library-row">
      <Swipeable
        renderRightActions={renderActions}
        overshootRight={false}
        containerStyle={styles.fill}
        childrenContainerStyle={styles.card}>
        <Tappable
          as={Pressable}
          label={[title, kind, goal, facts].filter(Boolean).join(', ')}
          onPress={() => actions.open(row)}
          style={styles.target}>
          <View style={[styles.bar, {backgroundColor: colour}]} />
          <Icon size={22} color={colour} aria-hidden />
          <View style={styles.fill}>
            <AppText variant="strong" numberOfLines={1}>
              {title}
            </AppText>
            {goal ? (
              <AppText variant="caption" numberOfLines={1}>
                {goal}
              </AppText>
            ) : null}
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {facts}
            </AppText>
          </View>
        </Tappable>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t('library.actions', {title})}
          onPress={() => actions.showMenu(row)}
        />
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  fill: {flex: 1},
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
  },
  bar: {
    width: 5,
    alignSelf: 'stretch',
    marginVertical: space.md,
    borderRadius: 3,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
});
