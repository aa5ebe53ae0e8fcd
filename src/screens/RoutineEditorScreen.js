import {Screen} from '../components/Screen';
import {DocumentGate} from '../components/editor';
import {RoutineEditor} from '../components/routine';

export const RoutineEditorScreen = ({route: {params}}) => (
  <DocumentGate kind="routine" id={params.id}>
    <Screen wide openBottom>
      <RoutineEditor request={params} />
    </Screen>
  </DocumentGate>
);
