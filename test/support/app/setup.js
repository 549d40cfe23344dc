import { readdirSync } from 'node:fs';

// Each file in mocks/ replaces a library's native module.
for (const file of readdirSync(`${__dirname}/mocks`)) jest.requireActual(`./mocks/${file}`);
