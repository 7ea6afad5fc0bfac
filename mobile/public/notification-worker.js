// Brings the app forward when one of its notifications is clicked. It caches and receives nothing.
self.addEventListener('notificationclick', (event) => {
  const requestId = event.notification.tag;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(requestId ? `/requests/${requestId}` : '/');
      if (requestId) tab.postMessage(requestId);
      return tab.focus();
    })
  );
});
