import { screen } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export const findClientsScreen = () => screen.findByRole('heading', { name: 'Clients' });

export const findSignInScreen = () => screen.findByRole('heading', { name: 'Sign in' });

export const findLockScreen = () => screen.findByRole('heading', { name: 'Midweek is locked' });
