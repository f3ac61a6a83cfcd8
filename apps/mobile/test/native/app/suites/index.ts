// One test file per platform imports these, because loading the app costs more than running them.
import './audio';
import './editing';
import './incomingUrls';
import './lock';
import './reminders';
import './sharing';
