import { registerRootComponent } from 'expo'

import { App } from '@/app'
import { finishesSignInPopup } from '@/lib/app-window'
import { launch } from '@/providers/launch-gate'

if (!finishesSignInPopup()) {
  void launch()
  registerRootComponent(App)
}
