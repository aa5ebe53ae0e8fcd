import {useNavigation} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from '../hooks/useTranslation';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Keeps one screen's crash from taking the others with it. */
export const CrashBoundary = ({children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const renderApology = ({resetErrorBoundary}) => (
    <Screen>
      <EmptyState title={t('crash.title')} body={t('crash.body')}>
        <Button
          label={t('common.retry')}
          onPress={() => resetErrorBoundary()}
        />
        {navigation.canGoBack() && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    </Screen>
  );
  return (
    <ErrorBoundary fallbackRender={renderApology}>{children}</ErrorBoundary>
  );
};
