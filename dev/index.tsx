import { startApp } from './startApp';
import { startWorkbench } from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH = 760;

// A wide window shows the simulator panel, and loads this same page into its phone frame.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH && window.frameElement === null) {
  startWorkbench();
} else {
  void startApp();
}
