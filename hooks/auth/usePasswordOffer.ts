import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { passwordOfferStore } from '@/stores/passwordOfferStore';

/** Opens the Password screen once after a sign-in that calls for a new password. */
export function usePasswordOffer(): void {
  const navigation = useNavigation();
  const offer = useStore(passwordOfferStore, state => state.offer);

  useEffect(() => {
    if (!offer) return;
    passwordOfferStore.setState({ offer: null });
    navigation.navigate('Password', { offer });
  }, [navigation, offer]);
}
