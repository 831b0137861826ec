import { Banner } from '../../components/Banner.js';

function describeSignOut({ reason, businessName }) {
  switch (reason) {
    case 'member_removed':
      return {
        title: `You were removed from ${businessName}`,
        message:
          'Your estimates stay with that business. You can join another team or create an account with the same e-mail.',
      };
    case 'account_deleted':
      return {
        title: 'Your account was deleted',
        message: 'Your personal data has been removed as you asked, on this phone too.',
      };
    case 'organization_deleted':
      return {
        title: `${businessName} was deleted`,
        message: 'Its owner asked for all of its data to be removed, on this phone too.',
      };
    default:
      return {
        title: 'Please sign in again',
        message: 'Work that had not synced is safe on this phone and uploads when you do.',
      };
  }
}

export function SignOutBanner({ signOut }) {
  return <Banner {...describeSignOut(signOut)} />;
}
