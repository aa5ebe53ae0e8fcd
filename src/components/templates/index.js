export {GuideEntry} from './GuideEntry';
export {TemplateCard} from './TemplateCard';
export {TemplateSheet} from './TemplateSheet';
