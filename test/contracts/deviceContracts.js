export const DEVICE_CONTRACTS = [
  {
    title: 'share hands over a PDF under its file name',
    run: async ({ pdf, share }, device) => {
      await share.shareFile(
        await pdf.createFile({ html: '<p>Hood</p>', fileName: 'Estimate B-1001.pdf' }),
      );
      const { fileName, text } = await device.readShare();
      return [fileName, text.slice(0, 4)];
    },
    expected: ['Estimate B-1001.pdf', '%PDF'],
  },
  {
    title: 'share writes a text file as UTF-8',
    run: async ({ share }, device) => {
      await share.shareTextFile({ text: 'Zoë,€5', fileName: 'Invoices.csv', mimeType: 'text/csv' });
      return device.readShare();
    },
    expected: { fileName: 'Invoices.csv', text: 'Zoë,€5' },
  },
  {
    title: "share downloads a file with the request's token",
    run: async ({ api, share }, device) => {
      const request = api.describeRequest({ path: '/me', token: await device.getToken() });
      await share.shareDownload({ request, fileName: 'me.json', mimeType: 'application/json' });
      const { fileName, text } = await device.readShare();
      return [fileName, JSON.parse(text).role];
    },
    expected: ['me.json', 'owner'],
  },
  {
    title: 'share has nothing to remove before the first file',
    run: ({ share }) => share.removeSharedFiles(),
    expected: undefined,
  },
  {
    title: 'share hands over a message',
    run: async ({ share }, device) => {
      await share.shareMessage({ message: 'Review your estimate' });
      return (await device.readShare()).text;
    },
    expected: 'Review your estimate',
  },
  {
    title: 'network reports the current state, then a change',
    run: async ({ network }, device) => {
      const states = [];
      const disconnection = new Promise((resolve) => {
        network.subscribe((isConnected) => {
          states.push(isConnected);
          if (!isConnected) resolve();
        });
      });
      await device.setConnected(false);
      await disconnection;
      return states;
    },
    expected: [true, false],
  },
  {
    title: 'appState reports changes until it is unsubscribed',
    run: async ({ appState }, device) => {
      const states = [];
      const unsubscribe = appState.subscribe((state) => states.push(state));
      await device.foreground();
      unsubscribe();
      await device.foreground();
      return states;
    },
    expected: ['background', 'active'],
  },
  {
    title: 'billing reads the subscription from the server',
    run: async ({ billing }, device) => {
      const options = { token: await device.getToken() };
      const responses = [await billing.getStatus(options), await billing.restore(options)];
      return responses.map(({ subscriptionStatus }) => subscriptionStatus);
    },
    expected: ['active', 'active'],
  },
  {
    title: 'billing opens the portal that the server names',
    run: async ({ api, billing }, device) => {
      const token = await device.getToken();
      const { url } = await api.request({
        method: 'POST',
        path: '/billing/portal',
        body: {},
        token,
      });
      await billing.openManage({ token });
      return (await device.readOpenedUrl()).startsWith(`${url.split('?')[0]}?`);
    },
    expected: true,
  },
  {
    title: 'links opens a URL',
    run: async ({ config, links }, device) => {
      await links.openUrl(`${config.apiUrl}/privacy`);
      return (await device.readOpenedUrl()).replace(config.apiUrl, '');
    },
    expected: '/privacy',
  },
  {
    title: 'haptics plays a tap more lightly than a hold',
    run: async ({ haptics }, device) => {
      haptics.playTap();
      haptics.playHold();
      const strengths = await device.readVibrationStrengths();
      return [strengths.length, strengths[0] < strengths[1]];
    },
    expected: [2, true],
  },
  {
    title: 'ids are distinct version 4 UUIDs',
    run: async ({ ids }) => {
      const pattern = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
      return new Set([ids.createId(), ids.createId()].filter((id) => pattern.test(id))).size;
    },
    expected: 2,
  },
];
