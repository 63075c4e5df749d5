import { createApp } from './app.js';
import { reportFatalError } from './commands/reportFatalError.js';
import { runWithContext } from './commands/runWithContext.js';
import { serveUntilSignal } from './serveUntilSignal.js';

runWithContext((context) => serveUntilSignal(context, createApp(context))).catch(reportFatalError);
