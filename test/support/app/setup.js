import { readdirSync } from 'node:fs';

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
// React reads this clock for every component, and React Native's mock of it records each call.
performance.now = Date.now;

// Each file in mocks/ replaces a library's native module.
for (const file of readdirSync(`${__dirname}/mocks`)) jest.requireActual(`./mocks/${file}`);
