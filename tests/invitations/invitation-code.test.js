import { normalizeCode } from '@/components/invitations/invitation-code';

test.each(['k7m4qx', ' K7M 4QX\n', 'K7M-4QX', 'K7M–4QX', 'midweek://invite/K7M4QX'])(
  '%j is the code K7M4QX',
  (text) => {
    expect(normalizeCode(text)).toBe('K7M4QX');
  },
);
