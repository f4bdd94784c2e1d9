import {JOBS} from '../src/modules/index.js';
import {startDevServer} from './backend.js';

// The entry point of the processes that processBackend.js forks.
process.on('disconnect', () => process.exit(0));

const {apiUrl, context} = await startDevServer(
  JSON.parse(process.env.INSTANCE_OPTIONS),
);

process.on('message', async ({requestId, jobName}) => {
  try {
    await JOBS.find(job => job.name === jobName).run(context);
    process.send({requestId});
  } catch (error) {
    process.send({requestId, errorMessage: error.message});
  }
});
process.send({requestId: 'start', result: apiUrl});
