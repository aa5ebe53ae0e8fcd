import {memo, useRef} from 'react';
import {View} from 'react-native';
import {OBSTACLE_CATEGORIES} from '../../../core/course';
import {useTranslation} from '../../../hooks/useTranslation';
import {Chip} from '../../Chip';
import {Strip} from './Strip';

const PEEK_PX = 72;

export const CategoryStrip = memo(({category, onCategory}) => {
  const {t} = useTranslation();
  const strip = useRef(null);

  // The strip opens on the category last used, however far along that lies.
  const reveal = ({nativeEvent: {layout}}) =>
    strip.current?.scrollTo({
      x: Math.max(0, layout.x - PEEK_PX),
      animated: false,
    });

  return (
    <Strip ref={strip} role="radiogroup" aria-label={t('course.category')}>
      {OBSTACLE_CATEGORIES.map(each => (
        <View key={each} onLayout={each === category ? reveal : undefined}>
          <Chip
            label={t(`obstacleCategories.${each}`)}
            selected={each === category}
            onPress={() => onCategory(each)}
          />
        </View>
      ))}
    </Strip>
  );
});
