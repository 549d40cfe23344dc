// Jest loads the whole app again for each test file, so all suites share this one.
import './suites/alarms';
import './suites/audio';
import './suites/calls';
import './suites/dialogs';
import './suites/fileField';
import './suites/media';
import './suites/office';
import './suites/patrol';
import './suites/permissions';
import './suites/recordLinks';
import './suites/report';
import './suites/screens';
import './suites/services';
import './suites/setup';
import './suites/sos';
import './suites/supervision';
import './suites/tracking';
