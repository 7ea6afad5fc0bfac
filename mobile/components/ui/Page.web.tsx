import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { useLanguage } from '../../hooks/useWords';

export function Page({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  const { session } = useStores();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  // The next person must not land on the screen that the last one left.
  useEffect(
    () =>
      session.subscribe(
        ({ token }, previous) => previous.token && !token && history.replaceState(null, '', '/')
      ),
    [session]
  );
  return (
    <View role="main" className="flex-1">
      {children}
    </View>
  );
}
