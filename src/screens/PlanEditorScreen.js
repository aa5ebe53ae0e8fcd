import {Screen} from '../components/Screen';
import {DocumentGate} from '../components/editor';
import {PlanEditor} from '../components/plan';

// Keyed, as a screen that was preloaded for one plan may be opened for another.
export const PlanEditorScreen = ({
  route: {
    params: {id, draft},
  },
}) => (
  <DocumentGate key={id} kind="plan" id={id} draft={draft}>
    <Screen>
      <PlanEditor />
    </Screen>
  </DocumentGate>
);
