import { parseArgs } from 'node:util'

import { resetLinkSchema } from '../modules/auth/reset-link'
import { readSettings } from '../settings'
import { backendClient } from './backend-client'
import { listContent, publishFolder, pullContent } from './content-commands'

import type { Target } from './backend-client'

const USAGE = `Usage: workout-plan [command]

  serve                        Run the backend and the app's browser build (the default)
  publish <folder> [--check]   Check and publish a folder of plans, exercises, videos and articles
  list                         Print the id and title of all content
  pull <folder> <plans/id>...  Write plans, exercises or articles into a folder, for editing
  reset-password <email>       Print a one-time link to choose a new password

  --url <address>              The running backend to call (default: PUBLIC_URL, or HOST and PORT)

serve reads PORT (4000), HOST (127.0.0.1), DATA_DIR (.data), DATABASE_URL and PUBLIC_URL.
publish, list and pull need EDITOR_TOKEN, and reset-password OPERATOR_TOKEN, as given to the backend.`

interface Command {
  operands: [min: number, max: number]
  run: (operands: [string, ...string[]], options: Target & { check?: boolean }) => Promise<void>
}

const COMMANDS = new Map<string, Command>(Object.entries({
  'serve': {
    operands: [0, 0],
    run: async (_operands, { settings }) => (await import('./serve')).serve(settings),
  },
  'publish': {
    operands: [1, 1],
    run: async ([folder], options) => publishFolder(backendClient(options, 'editor'), folder, options.check ?? false),
  },
  'list': {
    operands: [0, 0],
    run: async (_operands, options) => listContent(backendClient(options, 'editor')),
  },
  'pull': {
    operands: [2, Infinity],
    async run([folder, ...subjects], options) {
      for (const subject of subjects)
        await pullContent(backendClient(options, 'editor'), folder, subject)
    },
  },
  'reset-password': {
    operands: [1, 1],
    async run([email], options) {
      const reply = await backendClient(options, 'operator')('POST', '/operator/password-resets', { email })
      const { url, expiresAt } = resetLinkSchema.parse(reply)
      console.log(`Send this link to ${email}. It works once, until ${expiresAt}.\n${url}`)
    },
  },
} satisfies Record<string, Command>))

export async function runCommand(args: string[], env: NodeJS.ProcessEnv): Promise<void> {
  const { values, positionals: [name = 'serve', ...operands] } = parseArgs({
    args,
    allowPositionals: true,
    options: { url: { type: 'string' }, check: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  })
  if (values.help)
    return console.log(USAGE)
  const command = COMMANDS.get(name)
  if (!command || operands.length < command.operands[0] || operands.length > command.operands[1])
    throw new Error(`${command ? `Wrong arguments for ${name}` : `There is no command ${name}`}.\n\n${USAGE}`)
  await command.run(operands as [string], { ...values, settings: readSettings(env) })
}
