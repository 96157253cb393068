import { registerRootComponent } from 'expo';
import { loadFonts } from './fonts';
import { Workbench } from './panel/Workbench';
import { launchPhone } from './phone/launchPhone';
import { PHONES } from './phone/phones';

const wideWindow = window.matchMedia('(min-width: 860px) and (min-height: 500px)');
const framedPhone = PHONES.find(phone => phone.name === window.name);

async function start() {
  const isWorkbench = wideWindow.matches && !framedPhone;
  const [Root] = await Promise.all([
    isWorkbench ? Workbench : launchPhone(framedPhone ?? PHONES[0]),
    loadFonts(),
  ]);

  document.body.classList.toggle('framed', Boolean(framedPhone));
  wideWindow.addEventListener('change', () => window.location.replace('/'));
  registerRootComponent(Root);
}

void start();
