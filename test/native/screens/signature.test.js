import { fireEvent, screen } from '@testing-library/react-native';
import { openNewDiagram } from '../support/estimateSteps.js';
import { fillFields, pressControl, renderApp } from '../support/renderApp.js';

/** Touches the pad, which is at (10, 100) on the screen, at each of `points`. */
async function drawStroke(points) {
  const pad = await screen.findByLabelText('Signature pad');
  points.forEach(([x, y], index) => {
    const nativeEvent = { locationX: x, locationY: y, pageX: x + 10, pageY: y + 100 };
    fireEvent(pad, index === 0 ? 'responderGrant' : 'responderMove', { nativeEvent });
  });
}

let services;

beforeEach(async () => {
  services = await renderApp();
  await openNewDiagram();
  await pressControl('Quarter', 'radio');
  await pressControl(/^Hood,/);
  await pressControl('Review');
  await pressControl('Get signature');
  await fillFields({ 'Your name': 'Sam Whitfield' });
  await pressControl('Continue to sign');
});

test("a signature drawn on the phone prints with the signer's name", async () => {
  await drawStroke([
    [20, 80],
    [120, 30],
    [220, 90],
  ]);
  await pressControl('Approve $85.00');
  await pressControl('Done');
  await pressControl('Share PDF');

  expect(services.pdf.createFile).toHaveBeenCalledWith(
    expect.objectContaining({
      html: expect.stringMatching(/aria-label="Signature".*approved by Sam Whitfield/s),
    }),
  );
});

test('a stray touch is not a signature', async () => {
  await drawStroke([
    [20, 80],
    [23, 82],
  ]);
  await pressControl('Approve $85.00');

  expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
});
