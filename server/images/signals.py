from django.dispatch import Signal

# Sent after a pass has stored at least one image, which changes the responses that refer to it.
images_stored = Signal()
