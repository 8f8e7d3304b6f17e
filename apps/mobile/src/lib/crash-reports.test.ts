const mockFirebase = {
  uncaught: jest.fn(),
  getCrashlytics: jest.fn(() => {
    ErrorUtils.setGlobalHandler(mockFirebase.uncaught)
    return 'instance'
  }),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}

function launch({ linked }) {
  jest.clearAllMocks()
  jest.resetModules()
  jest.spyOn(jest.requireActual('react-native').TurboModuleRegistry, 'get').mockReturnValue(linked ? {} : null)
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!linked)
      throw new Error('Native module not found')
    return mockFirebase
  })
  return jest.requireActual('./crash-reports')
}

const everythingIn = error => JSON.stringify(error, Object.getOwnPropertyNames(error))

function failedQuery() {
  const error = new TypeError('Failed query: insert\nparams: {"weightKg":83.4}\n    at my gym')
  return Object.assign(error, { code: 'SQLITE_FULL', cause: { headers: 'Bearer secret-token' } })
}

it('does nothing in a build without the Firebase config files', () => {
  const { reportError, setCrashUser } = launch({ linked: false })
  setCrashUser('user-1')
  reportError(new Error('lost'))
  for (const call of ['getCrashlytics', 'setUserId', 'recordError'])
    expect(mockFirebase[call]).not.toHaveBeenCalled()
})

it('tags reports with the user until sign-out', () => {
  const { setCrashUser } = launch({ linked: true })
  setCrashUser('user-1')
  setCrashUser(undefined)
  expect(mockFirebase.setUserId.mock.calls).toEqual([['instance', 'user-1'], ['instance', '']])
})

it('sends the kind and the place of an error, and none of its data', () => {
  const { reportError } = launch({ linked: true })
  reportError(failedQuery())
  reportError('weight 83.4')
  const [sent, thrownText] = mockFirebase.recordError.mock.calls.map(([, error]) => error)
  expect(sent.message).toBe('TypeError SQLITE_FULL')
  expect(sent.stack).toContain('failedQuery')
  expect(everythingIn(sent) + everythingIn(thrownText)).not.toMatch(/83\.4|secret-token|my gym/)
})

it('treats an uncaught error the same way in a release build', () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false)
  launch({ linked: true })
  ErrorUtils.getGlobalHandler()(failedQuery(), true)
  development.restore()
  const [sent, isFatal] = mockFirebase.uncaught.mock.calls[0]
  expect([sent.message, isFatal]).toEqual(['TypeError SQLITE_FULL', true])
})
