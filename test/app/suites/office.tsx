import { fireEvent, screen } from '@testing-library/react-native';
import { approvalRoutes } from '@watchround/core/routes/approvals';
import { articleRoutes } from '@watchround/core/routes/articles';
import { contractRoutes } from '@watchround/core/routes/contracts';
import { issueRoutes } from '@watchround/core/routes/issues';
import { meetingRoutes } from '@watchround/core/routes/meetings';
import { memberRoutes } from '@watchround/core/routes/members';
import { postRoutes } from '@watchround/core/routes/posts';
import { createExampleOutput } from '../../support/app/memoryServer';
import { flushUpdates, renderApp } from '../../support/app/renderApp';

const article = { ...createExampleOutput(articleRoutes.get), state: 'draft', canEdit: true };
const editorOptions = { role: 'editor', outputs: [[articleRoutes.get, article]] };

async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

test('editing an article keeps its file', async () => {
  const { server } = await renderApp(`/culture/${article.id}/edit`, editorOptions);
  await pressControl('button', 'Save');
  expect(server.listInputs(articleRoutes.update)).toMatchObject([{ fileId: article.file.id }]);
});

test('an editor deletes a draft after confirming', async () => {
  const { server } = await renderApp(`/culture/${article.id}`, editorOptions);
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete');
  expect(server.listInputs(articleRoutes.remove)).toEqual([{ articleId: article.id }]);
});

test('a new article starts in the section of the open tab', async () => {
  await renderApp('/culture', editorOptions);
  await pressControl('tab', 'Library');
  await pressControl('button', 'Write an article');
  expect(screen.getByRole('radio', { name: 'Library' })).toBeChecked();
});

test.each(['/inspections/new', '/inspections/draws/new'])(
  '%s offers to add a post in a company without one',
  async (path) => {
    await renderApp(path, { role: 'admin', outputs: [[postRoutes.list, []]] });
    await pressControl('button', 'New post');
    expect(screen.getPathname()).toBe('/posts/new');
  },
);

test('an issue with unread posts opens on its discussion', async () => {
  const items = [{ ...createExampleOutput(issueRoutes.get), unreadCount: 2 }];
  await renderApp('/issues', { outputs: [[issueRoutes.list, { items, next: null }]] });
  await pressControl('button', /2 unread/);
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test("a colleague's request has no edit form", async () => {
  const approval = { ...createExampleOutput(approvalRoutes.get), state: 'returned' };
  await renderApp(`/requests/${approval.id}/edit`, {
    role: 'supervisor',
    outputs: [[approvalRoutes.get, approval]],
  });
  expect(screen.getByText('Sent back')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit request' })).toBeNull();
});

test('the only reviewer cannot remind themselves', async () => {
  const approval = {
    ...createExampleOutput(approvalRoutes.get),
    state: 'pending',
    canDecide: true,
    canWithdraw: true,
  };
  await renderApp(`/requests/${approval.id}`, {
    role: 'admin',
    outputs: [[approvalRoutes.get, approval]],
  });
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
});

test('a member who is still signing leads to their contracts, not to a new one', async () => {
  const [example] = createExampleOutput(contractRoutes.listUncoveredMembers).items;
  const items = [{ ...example, isSigning: true }];
  const { server } = await renderApp('/contracts/uncovered', {
    role: 'admin',
    outputs: [[contractRoutes.listUncoveredMembers, { items, next: null }]],
  });
  await pressControl('button', /Signing/);
  expect(server.listInputs(contractRoutes.list)).toMatchObject([{ memberId: example.id }]);
});

test("an article's form names its stored file", async () => {
  await renderApp(`/culture/${article.id}/edit`, {
    role: 'editor',
    outputs: [[articleRoutes.get, { ...article, fileName: 'guide.pdf' }]],
  });
  expect(screen.getByText('guide.pdf')).toBeOnTheScreen();
});

test("a guest's link to a meeting's form shows the meeting", async () => {
  const meeting = { ...createExampleOutput(meetingRoutes.get), state: 'scheduled' };
  await renderApp(`/meetings/${meeting.id}/edit`, { outputs: [[meetingRoutes.get, meeting]] });
  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test("a group member's link to an issue's form shows the issue", async () => {
  const issue = { ...createExampleOutput(issueRoutes.get), canManage: false };
  await renderApp(`/issues/${issue.id}/edit`, { outputs: [[issueRoutes.get, issue]] });
  expect(screen.getByRole('tab', { name: 'Details' })).toBeOnTheScreen();
});

test('a second press in the member picker deselects only that member', async () => {
  const items = ['Gia', 'Otto'].map((name) => ({
    ...createExampleOutput(memberRoutes.colleagues).items[0],
    name,
  }));
  await renderApp('/issues/new', { outputs: [[memberRoutes.colleagues, { items, next: null }]] });
  await pressControl('button', 'Add a person');
  for (const name of ['Gia', 'Otto', 'Gia']) await pressControl('checkbox', name);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Otto');
});
