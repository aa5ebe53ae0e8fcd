import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../components/AppText';
import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';
import {
  FollowControls,
  FollowedExercise,
  LessonProgress,
} from '../components/plan';

export const FollowPlanScreen = ({route, navigation}) => {
  const {title, exercises} = route.params.plan;
  const [index, setIndex] = useState(0);
  return (
    <Screen openBottom>
      <TopBar>
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </TopBar>
      <LessonProgress exercises={exercises} currentIndex={index} />
      <FollowedExercise
        key={index}
        exercise={exercises[index]}
        number={index + 1}
        total={exercises.length}
      />
      <FollowControls
        exercises={exercises}
        index={index}
        onGoTo={setIndex}
        onFinish={navigation.goBack}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({title: {flex: 1}});
