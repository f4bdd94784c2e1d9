import {getButton} from './flows';

export const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

export const getChoice = (page, name) =>
  page.getByRole('radio', {name, exact: true});

export const getTeamCard = (page, name) => page.getByRole('group', {name});

/** Hosts from the event's screen, and resolves once the lobby shows. */
export const hostActivity = async (page, title = 'Trivia Quiz') => {
  await getButton(page, `Host ${title}`).click();
  await getButton(page, 'Start game').waitFor();
};

export const joinGame = async page => {
  await getButton(page, 'Join').click();
  await page.getByText('You’re playing for').waitFor();
};

export const chooseSheetAction = (page, name, role = 'button') =>
  page.getByRole('dialog').getByRole(role, {name}).click();

/** Lifts a name and holds it over a team. `page.mouse.up()` drops it. */
export const dragPlayer = async (page, playerName, teamName) => {
  const chip = getButton(page, `Move ${playerName}`);
  await chip.hover();
  await page.mouse.down();
  // The lifted chip is the only one with a shadow.
  await page.waitForFunction(
    element =>
      element.ownerDocument.defaultView.getComputedStyle(element.firstChild)
        .boxShadow !== 'none',
    await chip.elementHandle(),
  );
  const {x, y, width, height} = await getTeamCard(page, teamName).boundingBox();
  await page.mouse.move(x + width * 0.7, y + height * 0.75, {steps: 4});
};
