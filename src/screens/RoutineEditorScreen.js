import {Screen} from '../components/Screen';
import {DocumentGate} from '../components/editor';
import {RoutineEditor} from '../components/routine';
import {RoutineProvider} from '../hooks/useRoutine';

export const RoutineEditorScreen = ({route: {params}}) => (
  <DocumentGate kind="routine" id={params.id}>
    <Screen wide openBottom>
      <RoutineProvider>
        <RoutineEditor request={params} />
      </RoutineProvider>
    </Screen>
  </DocumentGate>
);
