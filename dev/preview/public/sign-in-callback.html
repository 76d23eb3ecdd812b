<!doctype html>
<!-- The preview reads the authorization code from this page's address and closes its window. -->
<title>Pixmill</title>
