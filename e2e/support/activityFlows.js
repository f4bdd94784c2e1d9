import {openEvent} from './eventFlows';
import {chooseFiles, getButton} from './flows';

export const getTextbox = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

export const getQuestionRows = page => page.getByTestId('question-row');

export const openBuilder = async (page, eventTitle) => {
  await openEvent(page, eventTitle);
  await getButton(page, 'Add an activity').click();
};

export const chooseTemplate = async (page, name) => {
  await page.getByRole('radio', {name}).click();
  await getButton(page, `Continue with ${name}`).click();
};

export const openActivity = (page, title) =>
  page.getByRole('listitem').getByText(title, {exact: true}).click();

export const openActivityEditor = page =>
  page.getByRole('button', {name: 'Edit activity'}).click();

export const selectQuestionAction = async (page, position, label) => {
  await getButton(page, `Options for question ${position}`).click();
  const action = getButton(page.getByRole('dialog'), label);
  await action.click();
  await action.waitFor({state: 'detached'});
};

export const choosePhoto = async (page, buttonName, fileName) => {
  await getButton(page, buttonName).click();
  await chooseFiles(page, 'Choose from library', [fileName]);
};
