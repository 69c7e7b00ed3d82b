import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(rootDirectory, 'server');
export const devDirectory = path.join(rootDirectory, 'dev');

export const pythonPath = path.join(serverDirectory, '.venv/bin/python');
export const expoPath = path.join(rootDirectory, 'node_modules/.bin/expo');
