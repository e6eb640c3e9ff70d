import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes any detail screens and selects the Magazines tab. */
export function useOpenLibrary(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Magazines' }, { pop: true });
}
