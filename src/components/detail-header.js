import { useNavigation } from '@react-navigation/native';

import { Header } from '@/components/header';

export function DetailHeader(headerProps) {
  const navigation = useNavigation();

  return <Header onBack={() => navigation.goBack()} {...headerProps} />;
}
