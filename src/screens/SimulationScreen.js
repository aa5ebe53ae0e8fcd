import {useMemo} from 'react';
import {Screen} from '../components/Screen';
import {CannotPlay, Player} from '../components/simulation';
import {planRide} from '../core/dressage';

export const SimulationScreen = ({route}) => {
  const {routine, startStepIndex = 0} = route.params;
  const ride = useMemo(() => planRide(routine), [routine]);
  const problem = ride.problems.find(({blocking}) => blocking);
  const canPlay = ride.steps.length > 0 && !problem;
  return (
    <Screen stage wide={canPlay} openBottom={canPlay}>
      {canPlay ? (
        <Player
          key={routine.id}
          routine={routine}
          ride={ride}
          startStepIndex={startStepIndex}
        />
      ) : (
        <CannotPlay routine={routine} ride={ride} problem={problem} />
      )}
    </Screen>
  );
};
