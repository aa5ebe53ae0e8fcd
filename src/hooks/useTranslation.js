import {createContext, use, useDeferredValue, useMemo} from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that subscribes
import {useTranslation as useSubscription} from 'react-i18next';
import i18n, {translatorFor} from '../i18n';

const CurrentContext = createContext({t: i18n.t, language: i18n.language});
// A context of its own: React reruns every reader of a changed one, even under a nearer provider.
const LaggingContext = createContext(null);

export const TranslationProvider = ({children}) => {
  const {language} = useSubscription().i18n;
  const now = useMemo(
    () => ({t: translatorFor(language), language}),
    [language],
  );
  return <CurrentContext value={now}>{children}</CurrentContext>;
};

/** While it `lags`, its children change language only after the rest of the app. */
export const LaggingTranslation = ({lags, children}) => {
  const now = use(CurrentContext);
  const before = useDeferredValue(now);
  return (
    <LaggingContext value={lags ? before : now}>{children}</LaggingContext>
  );
};

/** `{t, language}`, shared: react-i18next's own hook copies i18next for every component. */
export const useTranslation = () => use(LaggingContext) ?? use(CurrentContext);
