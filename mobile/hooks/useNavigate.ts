import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '../app/routes';

export function useNavigate(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useGoBack(): () => void {
  const navigation = useNavigate();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
}
