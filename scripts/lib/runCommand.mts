import {execa} from 'execa';

/** Runs a program, from node_modules/.bin if it is there, with its output on this terminal. */
export const runCommand = execa({stdio: 'inherit', preferLocal: true});
