import countBy from 'lodash/countBy';
import {findViolations} from './checks';
import {retryUntilSuccess} from './environment';
import {FAULTS, clearFaults, reconnectPhones, restartInstance} from './faults';
import {observeEnvironment} from './observation';
import {resumePhones, waitForOutboxes} from './outboxes';
import {buildPlan, selectItem} from './plan';
import {WRITES} from './writes';

const OPERATIONS = {...WRITES, ...FAULTS};
// Keeps the plan in step with the server, so that a fault meets requests in flight.
const MAX_QUEUED_WRITE_COUNT = 60;
const STEPS_PER_RESUME = 25;
const STEPS_PER_CHECKPOINT = 2500;
const MAX_MESSAGES_PER_CHECK = 5;

/** Ends the faults and drains the outboxes. Resolves to the first messages of each failed check, by its name. */
export const runChecks = async environment => {
  await clearFaults(environment);
  await waitForOutboxes(environment, 0);
  const violations = findViolations(await observeEnvironment(environment));
  return Object.fromEntries(
    Object.entries(violations)
      .filter(([, messages]) => messages.length > 0)
      .map(([name, messages]) => [
        name,
        messages.slice(0, MAX_MESSAGES_PER_CHECK),
      ]),
  );
};

const assertChecksPass = async (environment, label) => {
  const violations = await runChecks(environment);
  if (Object.keys(violations).length > 0) {
    throw new Error(
      `Checks failed ${label}: ${JSON.stringify(violations, null, 2)}`,
    );
  }
};

/** Empties the caches of the servers and the phones, so that everything is read from the drive again. */
const clearCaches = async ({backend, phones, orgId}) => {
  await Promise.all(phones.map(phone => phone.client.session.signOut()));
  await Promise.all(backend.instances.map(restartInstance));
  await Promise.all(
    phones.map(async phone => {
      await retryUntilSuccess(phone.signIn);
      await phone.client.orgList.openOrg(orgId);
    }),
  );
};

export const runStep = async (environment, {name, memberChoice, choice}) => {
  environment.stepIndex += 1;
  reconnectPhones(environment);
  const phone = selectItem(environment.phones, memberChoice);
  await OPERATIONS[name].run({environment, phone, choice});
};

/** Runs the plan of `{operationCount, seed}`. Rejects when a check fails, and otherwise resolves to the counts. */
export const runSimulation = async (environment, options) => {
  const plan = buildPlan(OPERATIONS, options);
  for (const step of plan) {
    await runStep(environment, step);
    if (environment.stepIndex % STEPS_PER_RESUME === 0) {
      await resumePhones(environment);
    }
    await waitForOutboxes(environment, MAX_QUEUED_WRITE_COUNT);
    if (environment.stepIndex % STEPS_PER_CHECKPOINT === 0) {
      await assertChecksPass(environment, `at step ${environment.stepIndex}`);
    }
  }
  await assertChecksPass(environment, 'after the last step');
  await clearCaches(environment);
  await assertChecksPass(environment, 'with empty caches');
  return {
    operationCount: plan.length,
    writeCount: plan.filter(step => step.name in WRITES).length,
    countsByName: countBy(plan, 'name'),
  };
};
