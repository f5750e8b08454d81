import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SkillSimulatorScreen } from '@/app/planner/SkillSimulatorScreen';
import { setLocale } from '@/lib/i18n';
import * as edgeRouting from '@/lib/planner/edgeRouting';
import { createShareCode } from '@/lib/planner/shareCode';
import { listLocalSaves } from '@/lib/saves/localSaves';
import { renderScreen, waitForPendingUpdates } from '@/tests/support/renderScreen';
import { storeBuild } from '@/tests/support/saves';
import { createBuild, getSkill, getTree } from '@/tests/support/skillTrees';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const swordsman = getTree('Swordsman');

beforeEach(() => jest.clearAllMocks());

async function openSimulator(params?: object) {
  const result = renderScreen(SkillSimulatorScreen, { params });
  await screen.findByLabelText(/^Bash, /);
  // The editor's effects, such as its discard guard, run in a task after its first commit.
  await waitForPendingUpdates();
  return result;
}

async function performGesture(gesture: 'tap' | 'long-press', skillName: string) {
  const testId = `skill-${gesture}-${getSkill(swordsman, skillName).id}`;
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
}

async function press(label: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function importCode(text: string) {
  await press('Import');
  fireEvent.changeText(screen.getByLabelText('Build code'), text);
  await press('Import build');
}

async function listGuestBuilds() {
  return (await listLocalSaves({ ownerId: 'guest', kind: 'skillBuild' })).saves;
}

it('adds a level on tap, with a haptic', async () => {
  await openSimulator();

  await performGesture('tap', 'Bash');

  expect(screen.getByLabelText('Bash, level 1 of 10, learned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Swordsman: 1 of 49 points used')).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

it('removes a level on long press', async () => {
  await openSimulator();
  await performGesture('tap', 'Bash');

  await performGesture('long-press', 'Bash');

  expect(screen.getByLabelText('Bash, level 0 of 10, available')).toBeOnTheScreen();
});

it('renders no unchanged tile again after a tap', async () => {
  await openSimulator();
  await performGesture('tap', 'Provoke');
  // A tile computes its position in each render.
  const getCellOrigin = jest.spyOn(edgeRouting, 'getCellOrigin');

  await performGesture('tap', 'Bash');

  const renderedSkillNames = getCellOrigin.mock.calls.map(([node]) => node.skill.name);
  expect(renderedSkillNames.sort()).toEqual(['Bash', 'Provoke']);
});

it('lists the missing prerequisites again after an undo', async () => {
  await openSimulator();
  await performGesture('tap', 'Endure');
  await press('Add prerequisites (5)');

  await press('Undo');

  expect(screen.getByText('Needs Provoke 5')).toBeOnTheScreen();
});

it('refuses a locked skill with a warning haptic and spends nothing', async () => {
  await openSimulator();

  await performGesture('tap', 'Endure');

  expect(screen.getByText('Endure needs Provoke 5.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Swordsman: 0 of 49 points used')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it('adds prerequisites for their remaining cost', async () => {
  await openSimulator();
  await performGesture('tap', 'Provoke');
  await performGesture('tap', 'Endure');

  await press('Add prerequisites (4)');

  expect(screen.getByLabelText('Endure, level 0 of 10, available')).toBeOnTheScreen();
});

it('lets a screen reader select a skill and then use the buttons', async () => {
  await openSimulator();

  fireEvent(screen.getByLabelText(/^Bash, /), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await press('Increase Bash');

  expect(screen.getByLabelText('Bash, level 1 of 10, learned')).toBeOnTheScreen();
});

it('undoes a reset', async () => {
  await openSimulator();
  await performGesture('tap', 'Bash');
  await press('Reset');
  expect(screen.getByLabelText(/^Bash, level 0/)).toBeOnTheScreen();

  await press('Undo');

  expect(screen.getByLabelText(/^Bash, level 1/)).toBeOnTheScreen();
});

it('lowers the point total with the job level', async () => {
  await openSimulator();
  await press('Base 99 · Job 50');

  await press('Job level 40');

  expect(screen.getByLabelText('Swordsman: 0 of 39 points used')).toBeOnTheScreen();
});

it('keeps unsaved work when a change of job is cancelled', async () => {
  await openSimulator();
  await performGesture('tap', 'Bash');
  await press('Job: Swordsman');
  await press('Mage');

  await press('Keep editing');

  expect(screen.getByLabelText(/^Bash, level 1/)).toBeOnTheScreen();
});

it('asks before leaving unsaved work', async () => {
  const { hasGoneBack } = await openSimulator();
  await performGesture('tap', 'Bash');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});

it('imports the message that it shares', async () => {
  const { services } = await openSimulator();
  await performGesture('tap', 'Bash');
  await press('Share build');
  await press('Reset');

  await importCode(jest.mocked(services.shareSheet.shareText).mock.calls[0][0]);

  expect(screen.getByLabelText(/^Bash, level 1/)).toBeOnTheScreen();
});

it('refuses a code holding Bash 11 and leaves the open build untouched', async () => {
  await openSimulator();
  await performGesture('tap', 'Bash');

  await importCode(createShareCode(createBuild(swordsman, { Bash: 11 })));

  expect(screen.getByText('Not imported. Bash cannot go above level 10.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Bash, level 1/)).toBeOnTheScreen();
});

it('saves a new build under a name', async () => {
  await openSimulator();
  await performGesture('tap', 'Bash');
  await press('Save build');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Basher ');

  await press('Save');

  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  expect(await listGuestBuilds()).toMatchObject([
    { name: 'Basher', job: 'Swordman', skills: [{ skillId: 5, level: 1 }] },
  ]);
});

it('saves over the build that it opened', async () => {
  const { id } = await storeBuild();
  await openSimulator({ buildId: id });
  await performGesture('long-press', 'Bash');

  await press('Save build');

  await screen.findByText('Saved “Spear knight”');
  expect(await listGuestBuilds()).toMatchObject([{ id, skills: [{ skillId: 5, level: 9 }] }]);
});

it('says so when a saved build breaks the current rules', async () => {
  const { id } = await storeBuild({ skills: [{ skillId: 5, level: 11 }] });

  await openSimulator({ buildId: id });

  expect(screen.getByText(/no longer fit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bash, level 10 of 10, maxed')).toBeOnTheScreen();
});

it('names a saved job that the catalog lacks', async () => {
  const { id } = await storeBuild({ job: 'Chef' });

  renderScreen(SkillSimulatorScreen, { params: { buildId: id } });

  expect(await screen.findByText(/no job named Chef/)).toBeOnTheScreen();
});

it('labels the counter in Korean', async () => {
  setLocale('ko');

  await openSimulator();

  expect(screen.getByLabelText('검사: 49포인트 중 0포인트 사용')).toBeOnTheScreen();
});
