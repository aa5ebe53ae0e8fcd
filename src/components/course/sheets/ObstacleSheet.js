import isMatch from 'lodash/isMatch';
import {LIMITS} from '../../../constants/limits';
import {kindOf} from '../../../core/course';
import {clampObstacle} from '../../../core/course/bounds';
import {compassDeg} from '../../../core/course/geometry';
import {useTranslation} from '../../../hooks/useTranslation';
import {showToast} from '../../../stores/toastStore';
import {AppText} from '../../AppText';
import {NumberField} from '../../NumberField';
import {Sheet} from '../../Sheet';
import {ValueField} from '../../ValueField';
import {FieldRow} from './FieldRow';

const ANGLES = {min: -360, max: 360};

export const ObstacleSheet = ({course, obstacle, onChange, onClose}) => {
  const {t} = useTranslation();

  const field = (name, tidy = value => value) => ({
    value: obstacle[name],
    onChange: value => {
      const wanted = {...obstacle, [name]: tidy(value)};
      if (!isMatch(clampObstacle(wanted, course), wanted)) {
        showToast(t('course.keptInside'));
      }
      onChange(obstacle.id, {[name]: wanted[name]});
    },
  });

  return (
    <Sheet
      label={t(`obstacleCategories.${kindOf(obstacle).category}`)}
      title={t(`obstacles.${obstacle.libraryKey}`)}
      onClose={onClose}>
      <FieldRow>
        <ValueField
          label={t('course.label')}
          inputMode="text"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.obstacleLabelChars}
          read={text => ({value: text.trim()})}
          format={String}
          {...field('label')}
        />
        <NumberField
          whole
          label={t('course.height')}
          unit="cm"
          range={LIMITS.heightCm}
          {...field('heightCm')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label={t('course.across')}
          unit="m"
          range={{min: 0, max: course.arenaWidthM}}
          {...field('x')}
        />
        <NumberField
          label={t('course.along')}
          unit="m"
          range={{min: 0, max: course.arenaLengthM}}
          {...field('y')}
        />
        <NumberField
          label={t('course.angle')}
          unit="°"
          range={ANGLES}
          {...field('rotationDeg', compassDeg)}
        />
      </FieldRow>
      <AppText variant="caption" tone="muted">
        {t('course.positionNote')}
      </AppText>
    </Sheet>
  );
};
