import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Fence from 'lucide-react-native/icons/fence';
import Route from 'lucide-react-native/icons/route';

export const KIND_ICONS = {course: Fence, routine: Route, plan: ClipboardList};
