import {readFile, writeFile} from 'node:fs/promises';
import {createRouter} from '../src/http/contract.js';
import {EVENTS, ROUTERS} from '../src/modules/index.js';

const toPascalCase = text =>
  text.replace(/(?:^|[._])(\w)/g, (match, letter) => letter.toUpperCase());

const {version} = JSON.parse(
  await readFile(new URL('../package.json', import.meta.url)),
);
const app = createRouter();
ROUTERS.forEach(router => app.route('/', router));
app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});

const describeEvent = event => {
  const description = {type: event.type, summary: event.summary};
  for (const part of ['request', 'response', 'push'].filter(
    name => event[name],
  )) {
    const schemaName = toPascalCase(`${event.type}.${part}`);
    app.openAPIRegistry.register(schemaName, event[part]);
    description[part] = {$ref: `#/components/schemas/${schemaName}`};
  }
  return description;
};

const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {title: 'Ourfold API', version},
  'x-websocket-events': EVENTS.map(describeEvent),
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
