import { WORKING_SHOP } from '../../sampleData/sampleAccounts.js';
import {
  abortRequests,
  fillStorage,
  goOffline,
  goOnline,
  refuseChanges,
  restoreRequests,
  stallRequests,
  startApp,
  stubResponse,
} from '../systemSteps.js';
import {
  closeModal,
  openFromList,
  openFromMenu,
  returnToEstimates,
  tapButton,
  tapRow,
  waitForLabel,
  waitForText,
} from '../uiSteps.js';

const { email } = WORKING_SHOP.owner;

const STARTUP_SCENES = {
  'startup-splash': [
    stallRequests('/number-series'),
    startApp(),
    waitForLabel('Opening Dentwright'),
  ],
  'startup-failed': [abortRequests('/number-series'), startApp(), waitForText('No connection')],
  'startup-not-downloaded': [
    restoreRequests('/number-series'),
    abortRequests('/sync'),
    tapButton('Retry'),
    waitForText("Can't reach server"),
  ],
  'startup-no-prices': [openFromMenu('Price matrix'), waitForText('not on this phone yet')],
  'startup-no-figures': [openFromMenu('Overview'), waitForText('Still downloading')],
  'startup-update-required': [
    stubResponse('/sync', 426, { code: 'upgrade_required', message: 'Update the app' }),
    startApp(),
    waitForText('Update Dentwright'),
  ],
};

const FAILURE_SCENES = {
  'failure-slow-server': [
    startApp(),
    waitForText('Up to date'),
    stallRequests('/members*'),
    openFromMenu('Team'),
    waitForText('Loading your team'),
  ],
  'failure-crash': [
    stubResponse('/members*', 200, { items: [null] }),
    openFromMenu('Team'),
    waitForText('ran into a problem'),
  ],
  'failure-no-connection': [
    restoreRequests('/members*'),
    goOffline(),
    openFromMenu('Team'),
    waitForText('No connection'),
  ],
  'failure-save': [
    openFromMenu('Settings'),
    tapRow('Olivia Marsh'),
    tapButton('Save'),
    waitForText('No connection'),
  ],
  'failure-camera-denied': [
    returnToEstimates(),
    tapButton('Scan VIN'),
    waitForText('The camera is off'),
  ],
  'failure-offline-list': [
    openFromList('Dana Whitfield'),
    closeModal(tapButton('Skip')),
    tapButton(/^Roof,/),
    returnToEstimates(),
    tapButton('Clear search'),
  ],
  'failure-offline-sync': [tapButton(/^Sync status/), waitForText('Waiting to sync')],
  'failure-refused': [
    refuseChanges('This estimate is invoiced. Only the account owner can change it.'),
    goOnline(),
    waitForText('Refused changes'),
  ],
  'failure-discard': [tapButton('Discard'), waitForText('Discard this change?')],
  'failure-toast': [
    goOffline(),
    openFromMenu('Settings'),
    tapRow('Manage billing'),
    waitForText('No connection'),
  ],
  'failure-storage': [
    openFromList('Dana Whitfield'),
    fillStorage(),
    tapButton(/^Roof,/),
    waitForText('Not saved'),
  ],
};

export const FAILURE_TOURS = [
  { email, scenes: FAILURE_SCENES, contextOptions: { permissions: [] } },
  { email, scenes: STARTUP_SCENES },
];
