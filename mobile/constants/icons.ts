import add from '@iconify-icons/ion/add';
import addCircleOutline from '@iconify-icons/ion/add-circle-outline';
import alertCircle from '@iconify-icons/ion/alert-circle';
import alertCircleOutline from '@iconify-icons/ion/alert-circle-outline';
import archive from '@iconify-icons/ion/archive';
import arrowBack from '@iconify-icons/ion/arrow-back';
import arrowDown from '@iconify-icons/ion/arrow-down';
import arrowRedoOutline from '@iconify-icons/ion/arrow-redo-outline';
import arrowUp from '@iconify-icons/ion/arrow-up';
import barcode from '@iconify-icons/ion/barcode';
import barcodeOutline from '@iconify-icons/ion/barcode-outline';
import calendarOutline from '@iconify-icons/ion/calendar-outline';
import call from '@iconify-icons/ion/call';
import callOutline from '@iconify-icons/ion/call-outline';
import camera from '@iconify-icons/ion/camera';
import cameraOutline from '@iconify-icons/ion/camera-outline';
import checkmark from '@iconify-icons/ion/checkmark';
import checkmarkCircle from '@iconify-icons/ion/checkmark-circle';
import chevronForward from '@iconify-icons/ion/chevron-forward';
import close from '@iconify-icons/ion/close';
import closeCircle from '@iconify-icons/ion/close-circle';
import cloudOfflineOutline from '@iconify-icons/ion/cloud-offline-outline';
import cloudUploadOutline from '@iconify-icons/ion/cloud-upload-outline';
import createOutline from '@iconify-icons/ion/create-outline';
import documentOutline from '@iconify-icons/ion/document-outline';
import documentText from '@iconify-icons/ion/document-text';
import downloadOutline from '@iconify-icons/ion/download-outline';
import expand from '@iconify-icons/ion/expand';
import eyeOffOutline from '@iconify-icons/ion/eye-off-outline';
import eyeOutline from '@iconify-icons/ion/eye-outline';
import flashlight from '@iconify-icons/ion/flashlight';
import flashlightOutline from '@iconify-icons/ion/flashlight-outline';
import handLeft from '@iconify-icons/ion/hand-left';
import helpCircle from '@iconify-icons/ion/help-circle';
import home from '@iconify-icons/ion/home';
import homeOutline from '@iconify-icons/ion/home-outline';
import hourglassOutline from '@iconify-icons/ion/hourglass-outline';
import informationCircle from '@iconify-icons/ion/information-circle';
import keyOutline from '@iconify-icons/ion/key-outline';
import listOutline from '@iconify-icons/ion/list-outline';
import lockOpenOutline from '@iconify-icons/ion/lock-open-outline';
import logOutOutline from '@iconify-icons/ion/log-out-outline';
import mail from '@iconify-icons/ion/mail';
import medkitOutline from '@iconify-icons/ion/medkit-outline';
import notifications from '@iconify-icons/ion/notifications';
import notificationsOff from '@iconify-icons/ion/notifications-off';
import notificationsOffOutline from '@iconify-icons/ion/notifications-off-outline';
import notificationsOutline from '@iconify-icons/ion/notifications-outline';
import paperPlane from '@iconify-icons/ion/paper-plane';
import paperPlaneOutline from '@iconify-icons/ion/paper-plane-outline';
import people from '@iconify-icons/ion/people';
import peopleOutline from '@iconify-icons/ion/people-outline';
import personAddOutline from '@iconify-icons/ion/person-add-outline';
import personOutline from '@iconify-icons/ion/person-outline';
import phonePortraitOutline from '@iconify-icons/ion/phone-portrait-outline';
import refresh from '@iconify-icons/ion/refresh';
import remove from '@iconify-icons/ion/remove';
import removeCircle from '@iconify-icons/ion/remove-circle';
import reorderThree from '@iconify-icons/ion/reorder-three';
import settingsOutline from '@iconify-icons/ion/settings-outline';
import shield from '@iconify-icons/ion/shield';
import shieldOutline from '@iconify-icons/ion/shield-outline';
import statsChartOutline from '@iconify-icons/ion/stats-chart-outline';
import swapHorizontal from '@iconify-icons/ion/swap-horizontal';
import sync from '@iconify-icons/ion/sync';
import time from '@iconify-icons/ion/time';
import timeOutline from '@iconify-icons/ion/time-outline';
import timerOutline from '@iconify-icons/ion/timer-outline';
import trashOutline from '@iconify-icons/ion/trash-outline';
import videocamOff from '@iconify-icons/ion/videocam-off';
import warning from '@iconify-icons/ion/warning';

/** The Ionicons that we use, as drawings. Their font would add 185 KB to the web app's first load. */
export const ICONS = {
  add,
  'add-circle-outline': addCircleOutline,
  'alert-circle': alertCircle,
  'alert-circle-outline': alertCircleOutline,
  archive,
  'arrow-back': arrowBack,
  'arrow-down': arrowDown,
  'arrow-redo-outline': arrowRedoOutline,
  'arrow-up': arrowUp,
  barcode,
  'barcode-outline': barcodeOutline,
  'calendar-outline': calendarOutline,
  call,
  'call-outline': callOutline,
  camera,
  'camera-outline': cameraOutline,
  checkmark,
  'checkmark-circle': checkmarkCircle,
  'chevron-forward': chevronForward,
  close,
  'close-circle': closeCircle,
  'cloud-offline-outline': cloudOfflineOutline,
  'cloud-upload-outline': cloudUploadOutline,
  'create-outline': createOutline,
  'document-outline': documentOutline,
  'document-text': documentText,
  'download-outline': downloadOutline,
  expand,
  'eye-off-outline': eyeOffOutline,
  'eye-outline': eyeOutline,
  flashlight,
  'flashlight-outline': flashlightOutline,
  'hand-left': handLeft,
  'help-circle': helpCircle,
  home,
  'home-outline': homeOutline,
  'hourglass-outline': hourglassOutline,
  'information-circle': informationCircle,
  'key-outline': keyOutline,
  'list-outline': listOutline,
  'lock-open-outline': lockOpenOutline,
  'log-out-outline': logOutOutline,
  mail,
  'medkit-outline': medkitOutline,
  notifications,
  'notifications-off': notificationsOff,
  'notifications-off-outline': notificationsOffOutline,
  'notifications-outline': notificationsOutline,
  'paper-plane': paperPlane,
  'paper-plane-outline': paperPlaneOutline,
  people,
  'people-outline': peopleOutline,
  'person-add-outline': personAddOutline,
  'person-outline': personOutline,
  'phone-portrait-outline': phonePortraitOutline,
  refresh,
  remove,
  'remove-circle': removeCircle,
  'reorder-three': reorderThree,
  'settings-outline': settingsOutline,
  shield,
  'shield-outline': shieldOutline,
  'stats-chart-outline': statsChartOutline,
  'swap-horizontal': swapHorizontal,
  sync,
  time,
  'time-outline': timeOutline,
  'timer-outline': timerOutline,
  'trash-outline': trashOutline,
  'videocam-off': videocamOff,
  warning,
};
