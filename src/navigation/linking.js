/** The links in invitation and reset e-mails. Both carry `email` and `code` as query parameters. */
export const linking = {
  prefixes: ['dentwright://'],
  config: { screens: { JoinTeam: 'join', ConfirmReset: 'reset' } },
};
