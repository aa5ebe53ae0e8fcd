import {Screen} from '../components/Screen';
import {DocumentGate} from '../components/editor';
import {PlanEditor} from '../components/plan';

export const PlanEditorScreen = ({route}) => (
  <DocumentGate kind="plan" id={route.params.id}>
    <Screen>
      <PlanEditor />
    </Screen>
  </DocumentGate>
);
