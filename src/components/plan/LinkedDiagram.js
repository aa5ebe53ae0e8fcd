import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../constants/theme';
import {useLink} from '../../hooks/useLink';
import {useSize} from '../../hooks/useSize';
import {describeRefusal} from '../../i18n/describeRefusal';
import {loadItem} from '../../stores/libraryStore';
import {Notice} from '../Notice';
import {CourseDiagram} from '../course';
import {LinkButton} from './LinkButton';
import {RoutineDiagram} from './RoutineDiagram';

export const LinkedDiagram = ({exercise}) => {
  const link = useLink(exercise.linkedId);
  const [size, onLayout] = useSize();
  const [{item = link?.routine, error}, setLoaded] = useState({});
  const row = link?.row;

  // The row changes when the item is edited from here, which draws it afresh.
  useEffect(() => {
    if (row) {
      loadItem(row.id).then(
        loaded => setLoaded({item: loaded}),
        reason => setLoaded({error: reason}),
      );
    }
  }, [row]);

  if (!link) {
    return null;
  }
  if (error) {
    return <Notice message={describeRefusal(error, 'document.unreadable')} />;
  }
  const drawn = size && item?.kind;
  return (
    <View style={styles.card}>
      <View style={styles.picture} onLayout={onLayout}>
        {drawn === 'course' && (
          <CourseDiagram course={item} widthPx={size.widthPx} />
        )}
        {drawn === 'routine' && (
          <RoutineDiagram
            routine={item}
            isBuiltIn={!row}
            widthPx={size.widthPx}
          />
        )}
      </View>
      <LinkButton exercise={exercise} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Has a height before there is anything in it, or it would not be measured.
  picture: {minHeight: 130, justifyContent: 'center'},
  card: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
});
