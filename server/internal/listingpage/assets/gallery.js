// A thumbnail is a fragment link, which works without this script. The script keeps the link from
// scrolling the page and from adding a history entry.
document.addEventListener('click', (event) => {
  const thumbnailLink = event.target.closest('.thumbnails a');
  if (!thumbnailLink) return;
  event.preventDefault();
  document.querySelector(thumbnailLink.hash).scrollIntoView({ block: 'nearest', inline: 'center' });
});
